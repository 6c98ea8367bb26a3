import "@expo/metro-runtime";
import { browserServices } from "@dev/browser/browser-services";
import { developmentServices } from "@dev/development-services";
import { registerApp } from "@/register-app";

registerApp({ ...browserServices, ...developmentServices });
