import "@expo/metro-runtime";

import { registerApp } from "@/bootstrap/register-app";

import { PreviewFrame } from "./components/PreviewFrame";
import { runControl } from "./controls";
import { devServices } from "./dev-services";

// For browser tests, which run at phone width, where the panel is hidden.
Object.assign(globalThis, { runControl, waitForDatabase: devServices.database.waitForQueuedOperations });

registerApp(() => devServices, PreviewFrame);
