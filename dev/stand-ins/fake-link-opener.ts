import type { LinkOpener } from "@/shared/services/link-opener.types";

export class FakeLinkOpener implements LinkOpener {
  isLoopingAppInstalled = false;
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    if (!this.isLoopingAppInstalled) throw new Error(`No installed app handles url "${url}"`);
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.openedUrls.push("app-settings:");
  }
}
