import type { ReactNode } from "react";
import { View } from "react-native";

import { useBodyFigure } from "@/features/preferences/components/PreferencesProvider";
import { SitePickerMap } from "@/features/sites/components/SitePickerMap";
import type { Site } from "@/features/sites/sites.types";
import { ActionButton } from "@/shared/components/ActionButton";
import { AppText } from "@/shared/components/AppText";
import { BottomSheet } from "@/shared/components/BottomSheet";
import { OverlayModal } from "@/shared/components/OverlayModal";
import { ScreenContent } from "@/shared/components/ScreenContent";
import { ScreenFooter } from "@/shared/components/ScreenFooter";

type Props = {
  siteName: string;
  value: Site | undefined;
  onChange: (site: Site) => void;
  onClose: () => void;
};

export function SiteMappingSheet({ siteName, value, onChange, onClose }: Props): ReactNode {
  const figure = useBodyFigure();
  return (
    <OverlayModal onRequestClose={onClose}>
      <BottomSheet onRequestClose={onClose}>
        <ScreenContent>
          <View>
            <AppText variant="overline" color="textSecondary">
              Site name in your file
            </AppText>
            <AppText role="heading" variant="heading" numberOfLines={2}>
              {siteName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              Tap the site that it stands for.
            </AppText>
          </View>
          <SitePickerMap figure={figure} value={value} onChange={onChange} />
        </ScreenContent>
        <ScreenFooter>
          <ActionButton variant="secondary" label="Cancel" onPress={onClose} />
        </ScreenFooter>
      </BottomSheet>
    </OverlayModal>
  );
}
