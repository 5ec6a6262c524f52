import { encodeRecord } from "@/features/sync/cloudkit/cloudkit-records";
import { createCloudKitSyncStore } from "@/features/sync/cloudkit/create-cloudkit-sync-store";
import { getCurrentInstant } from "@/shared/utils/instant";

import { type ControlGroup, simulateForeground } from "./control-group";
import { devServices, iCloudModule } from "./dev-services";
import { createSamplePlacements, type SampleOptions } from "./sample-placements";
import { FakeCloudAccount } from "./stand-ins/fake-cloud-account";
import type { FakeICloudModule } from "./stand-ins/fake-icloud-module";

type NetworkCondition = Partial<Pick<FakeICloudModule, "delayMs" | "requestFailure" | "getSaveFailure">>;

const firstAccount = new FakeCloudAccount("first");
const secondAccount = new FakeCloudAccount("second");
// The journal survives a page reload but these accounts do not. An empty zone makes it upload again.
firstAccount.createZone();
secondAccount.createZone();

function setAccount(
  account: FakeCloudAccount | null,
  status: FakeICloudModule["statusWithoutAccount"] = "noAccount",
): void {
  Object.assign(devServices.syncStore, createCloudKitSyncStore(iCloudModule));
  iCloudModule.account = account;
  iCloudModule.statusWithoutAccount = status;
  simulateForeground();
}

function removeNativeModule(): void {
  Object.assign(devServices.syncStore, createCloudKitSyncStore(null));
  simulateForeground();
}

function setNetworkCondition(condition: NetworkCondition): void {
  Object.assign(iCloudModule, { delayMs: 0, requestFailure: null, getSaveFailure: () => null }, condition);
  simulateForeground();
}

function changeRemoteState(applyChange: (account: FakeCloudAccount) => void): void {
  applyChange(iCloudModule.account ?? firstAccount);
  simulateForeground();
}

function uploadFromOtherDevice(options: SampleOptions): void {
  changeRemoteState((account) => {
    for (const content of createSamplePlacements(options, getCurrentInstant())) {
      account.putRecord(encodeRecord({ type: "Placement", id: content.id, content }));
    }
  });
}

export const ICLOUD_CONTROLS: ControlGroup = {
  title: "iCloud",
  describeState() {
    const { account, requestFailure, delayMs } = iCloudModule;
    if (!account) return "Signed out.";
    return `Account: ${account.accountId}. Records: ${account.records.size}. Failure: ${requestFailure?.code ?? "none"}. Delay: ${delayMs} ms.`;
  },
  controls: {
    "Signed out": () => setAccount(null),
    "Signed in": () => setAccount(firstAccount),
    "Another account": () => setAccount(secondAccount),
    Restricted: () => setAccount(null, "restricted"),
    "Not ready": () => setAccount(null, "temporarilyUnavailable"),
    Android: removeNativeModule,
    Online: () => setNetworkCondition({}),
    Offline: () => setNetworkCondition({ requestFailure: { code: "networkUnavailable" } }),
    Slow: () => setNetworkCondition({ delayMs: 4000 }),
    Busy: () => setNetworkCondition({ requestFailure: { code: "zoneBusy", retryAfterSeconds: 3 } }),
    Failing: () => setNetworkCondition({ requestFailure: { code: "unknown" } }),
    "iCloud full": () => setNetworkCondition({ getSaveFailure: () => ({ code: "quotaExceeded" }) }),
    "Expire cursor": () => changeRemoteState((account) => account.expireChangeTokens()),
    "Reset keys": () => changeRemoteState((account) => account.deleteZone("encryptionKeyReset")),
    "Delete zone": () => changeRemoteState((account) => account.deleteZone("userDeletedZone")),
    "Other phone logs 1": () => uploadFromOtherDevice({ placementCount: 1, hoursUntilDue: 72 }),
    "Other phone logs 1,600": () => uploadFromOtherDevice({ placementCount: 1600 }),
  },
};
