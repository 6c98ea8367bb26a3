import { DeleteAccountScreen } from "@/pages/settings/screens/delete-account-screen/DeleteAccountScreen";

export default DeleteAccountScreen;
