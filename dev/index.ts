import "@expo/metro-runtime";

import { registerApp } from "@/bootstrap/register-app";

import { PreviewFrame } from "./components/PreviewFrame";
import { runControl } from "./controls";
import { devServices } from "./dev-services";

// Lets browser tests use the controls at phone width, where the panel is hidden.
Object.assign(globalThis, { runControl });

registerApp(() => devServices, PreviewFrame);
