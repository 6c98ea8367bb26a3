import { registerApp } from "@/register-app";
import { phoneServices } from "@/services/phone-services";

registerApp(phoneServices);
