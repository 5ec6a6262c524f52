export const MEDICAL_NOTICE_TITLE = "A journal, not a medical device";

export const MEDICAL_NOTICE =
  "Fallow doesn't read glucose, calculate doses, judge skin or tissue, or talk to your pump or CGM. " +
  "Follow your device instructions and your care team's guidance when you choose a site.";

export const SAVE_FAILED_MESSAGE = "Couldn't save. Check that your phone has free space, then try again.";
