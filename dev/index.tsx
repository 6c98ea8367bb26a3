import "expo-dev-client";
import { developmentServices } from "@dev/development-services";
import { registerApp } from "@/register-app";
import { phoneServices } from "@/services/phone-services";

registerApp({ ...phoneServices, ...developmentServices });
