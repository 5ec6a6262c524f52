import { useToast } from "@/shared/components/ToastHost";
import { SAVE_FAILED_MESSAGE } from "@/shared/constants/messages";
import type { Database } from "@/shared/database/database.types";
import { useServices } from "@/shared/services/services-context";

type SaveChange = (write: (database: Database) => Promise<void>) => Promise<void>;

/** For controls that write immediately, with no Save button. A failed write shows a toast. */
export function useAutoSave(): SaveChange {
  const { database } = useServices();
  const showToast = useToast();
  return (write) => write(database).catch(() => showToast({ kind: "error", message: SAVE_FAILED_MESSAGE }));
}
