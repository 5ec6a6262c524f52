import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { SpacedRow } from "./SpacedRow";

/** `detail` is shown beside the title, and `description` below it. */
type Props = { title: string; detail?: string; description: string; children?: ReactNode };

export function TitledCard({ title, detail, description, children }: Props): ReactNode {
  return (
    <Card>
      <View>
        <SpacedRow>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="captionStrong" color="textSecondary">
              {detail}
            </AppText>
          )}
        </SpacedRow>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
