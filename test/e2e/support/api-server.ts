import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const URL_LINE_PREFIX = "api_url=";

interface ApiServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Starts the real server on a scratch database, which it drops when it stops. */
export async function startApiServer(hasDemoData: boolean): Promise<ApiServer> {
  const commandArguments = ["run", "python", "-m", "dev.e2e_server", hasDemoData ? "--demo" : "--no-demo"];
  const server = spawn("poetry", commandArguments, { cwd: "server", stdio: ["ignore", "pipe", "inherit"] });
  const exit = once(server, "exit");

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on("line", (line) => {
      if (line.startsWith(URL_LINE_PREFIX)) resolve(line.slice(URL_LINE_PREFIX.length));
    });
    exit.then(([exitCode]) => reject(new Error(`dev.e2e_server ended with exitCode=${exitCode}`)), reject);
  });

  async function stopServer(): Promise<void> {
    server.kill();
    await exit;
  }

  return { url, stopServer };
}
