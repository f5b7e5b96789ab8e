import { ApiError } from "@/api/api-error";
import { getErrorText } from "@/api/error-text";
import { Notice } from "@/components/ui/notice";
import type { DeviceArea } from "@/hooks/cities/use-device-area";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";

/** Why the last attempt to locate the device failed, if it did. */
export function DeviceAreaNotice({ deviceArea: { isDenied, error } }: { deviceArea: DeviceArea }) {
  const { openSystemSettings } = useServices();
  if (isDenied) {
    return (
      <Notice
        icon="location-outline"
        text={t("accounts.city.denied")}
        action={{ label: t("common.openSettings"), onPress: openSystemSettings }}
      />
    );
  }
  return error && <Notice text={error instanceof ApiError ? getErrorText(error) : t("accounts.city.noPosition")} />;
}
