import type { ReactNode } from "react";
import { Modal, type ModalProps } from "react-native";

/** A transparent modal that covers the system bars. */
export function OverlayModal(props: ModalProps): ReactNode {
  return <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" {...props} />;
}
