import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

const URL_LINE_PREFIX = "api_url=";

interface ApiServer {
  url: string;
  stopServer: () => Promise<void>;
}

/** Runs the Python module `moduleName`, which serves the API from a scratch database and drops that when it stops. */
export async function startApiServer(moduleName: string, ...moduleArguments: string[]): Promise<ApiServer> {
  const commandArguments = ["run", "python", "-m", moduleName, ...moduleArguments];
  const server = spawn("poetry", commandArguments, { cwd: "server", stdio: ["ignore", "pipe", "inherit"] });
  const exit = once(server, "exit");

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout).on("line", (line) => {
      if (line.startsWith(URL_LINE_PREFIX)) resolve(line.slice(URL_LINE_PREFIX.length));
    });
    exit.then(([exitCode]) => reject(new Error(`${moduleName} ended with exitCode=${exitCode}`)), reject);
  });

  async function stopServer(): Promise<void> {
    server.kill();
    await exit;
  }

  return { url, stopServer };
}
