type HandoffPreset = { label: string; url: string };

/** Each scheme must also be declared in `LSApplicationQueriesSchemes`. */
export const HANDOFF_PRESETS = [
  { label: "Loop", url: "Loop://" },
  { label: "Trio", url: "Trio://" },
  { label: "iAPS", url: "freeaps-x://" },
] as const satisfies HandoffPreset[];

const MAX_URL_LENGTH = 2000;

const REFUSED_SCHEMES = [
  "http",
  "file",
  "content",
  "intent",
  "javascript",
  "data",
  "blob",
  "about",
  "ftp",
  "mailto",
  "tel",
  "telprompt",
  "sms",
  "fallow",
];

/** The scheme in lower case, or undefined if `url` has none. "example.com:8080" is a host and port. */
function parseScheme(url: string): string | undefined {
  if (/^[^:]+\.[^:]+:\d/.test(url)) return undefined;
  return /^([a-z][a-z0-9+.-]*):/i.exec(url)?.[1]?.toLowerCase();
}

export function hasPresetScheme(url: string): boolean {
  return HANDOFF_PRESETS.some((preset) => url.startsWith(preset.url));
}

/** The message to show for a refused `url`, or null if it is accepted. The caller trims `url`. */
export function getHandoffUrlError(url: string): string | null {
  if (url.length > MAX_URL_LENGTH) return "This link is too long";
  if (/\s/.test(url)) return "A link can't contain spaces. Write %20 instead.";
  const scheme = parseScheme(url);
  if (!scheme) return "Enter a link like myapp:// or https://example.com";
  if (REFUSED_SCHEMES.includes(scheme)) return `Links that start with “${scheme}:” can't be used`;
  if (scheme === "https" && !/^https:\/\/[^/?#]/i.test(url)) return "Add an address after https://";
  return null;
}
