import { createDeviceServices } from "@/bootstrap/create-device-services";
import { registerApp } from "@/bootstrap/register-app";

registerApp(createDeviceServices);
