import { ProfileEditScreen } from "@/pages/settings/screens/profile-edit-screen/ProfileEditScreen";

export default ProfileEditScreen;
