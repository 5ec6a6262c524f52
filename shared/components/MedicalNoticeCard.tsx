import type { ReactNode } from "react";

import { MEDICAL_NOTICE, MEDICAL_NOTICE_TITLE } from "@/shared/constants/messages";

import { InfoCard } from "./InfoCard";

export function MedicalNoticeCard(): ReactNode {
  return <InfoCard icon="information-circle" title={MEDICAL_NOTICE_TITLE} message={MEDICAL_NOTICE} />;
}
