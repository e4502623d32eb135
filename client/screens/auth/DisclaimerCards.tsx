import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { IconParagraph } from "./IconParagraph";

export function DisclaimerCards(): ReactElement {
  const { t } = useTranslation("auth", { keyPrefix: "disclaimer" });
  const { role } = useCurrentUser();
  const sections = [
    { key: "purpose", icon: "info", iconColor: "text" },
    { key: `${role}.judgement`, icon: "user-check", iconColor: "accent" },
    { key: `${role}.emergency`, icon: "phone-call", iconColor: "danger" },
  ] as const;

  return (
    <>
      {sections.map(({ key, ...iconProps }) => (
        <Card key={key}>
          <IconParagraph {...iconProps} title={t(`${key}.title`)} text={t(`${key}.text`)} />
        </Card>
      ))}
    </>
  );
}
