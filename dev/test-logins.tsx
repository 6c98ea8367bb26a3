import FlaskConical from "lucide-react-native/icons/flask-conical";
import { getApiUrl } from "@/lib/api/api-url";
import { client } from "@/lib/api/generated/client.gen";
import { getLanguage, useLanguage } from "@/lib/i18n/language-store";
import type { SessionTokens, SignInProvider } from "@/services/sign-in-provider/types";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { showDialog } from "@/shared/ui/dialog/dialog-store";
import { ListRow } from "@/shared/ui/list-row/ListRow";

const TITLES = { en: "Sample accounts", es: "Cuentas de ejemplo", ca: "Comptes d’exemple" };

const SAMPLE_ACCOUNTS = [
  { email: "marta@example.com", roles: { en: "Explorer", es: "Exploradora", ca: "Exploradora" } },
  { email: "lluna@example.com", roles: { en: "Artist", es: "Artista", ca: "Artista" } },
  { email: "moderator@example.com", roles: { en: "Moderator", es: "Moderador", ca: "Moderador" } },
];

const chooseEmail = () =>
  showDialog<string>(TITLES[getLanguage()], (close) => (
    <Column>
      {SAMPLE_ACCOUNTS.map(({ email, roles }) => (
        <ListRow
          key={email}
          label={roles[getLanguage()]}
          description={email}
          onPress={() => close(email)}
        />
      ))}
    </Column>
  ));

/** Signs in as a sample account, through an endpoint that only the development server has. */
export const testLoginProvider: SignInProvider = {
  id: "test-logins",
  Button: (props) => <Button icon={FlaskConical} label={TITLES[useLanguage()]} {...props} />,
  requestTokens: async () => {
    const email = await chooseEmail();
    if (!email) return null;
    const { data } = await client.instance.post<SessionTokens>(getApiUrl("/dev/sessions"), {
      email,
    });
    return data;
  },
};
