"""Writes that span features. A router calls a workflow, and the workflow calls each feature's service."""
