import { parseArgs } from "node:util";

import { runExpo } from "./run-expo";

const { port } = parseArgs({
  options: { port: { type: "string", default: process.env.PORT ?? "8081" } },
}).values;

// The interactive CLI needs a TTY, and its debugger does not start as root. Headless mode hides the QR code.
const isHeadless = !process.stdout.isTTY || process.getuid?.() === 0;
const startArguments = ["start", "dev", "--port", port];

console.log(`Fallow preview: http://localhost:${port}`);
if (isHeadless) {
  runExpo([...startArguments, "--localhost"], { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" });
} else runExpo(startArguments, { EXPO_OFFLINE: "1" });
