import { LIGHT_COLORS as colors } from "@/shared/constants/theme";

/** Sized so that two track summaries fit one page of Letter, the shorter paper. */
export const REPORT_STYLES = `
  @page {
    margin: 36pt;
    @bottom-center { content: "Site rotation report · " counter(page); font: 9px sans-serif; }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 11px/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; color: ${colors.text}; }
  h1 { font-size: 22px; color: ${colors.accent}; }
  h2 { font-size: 15px; break-after: avoid; }
  h3 { font-size: 11px; }
  .secondary { color: ${colors.textSecondary}; }
  .spaced { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }

  .summary { margin: 12px 0; padding: 12px 16px; border: 1px solid ${colors.figureStroke}; border-radius: 12px; break-inside: avoid; }
  .columns { display: flex; align-items: center; gap: 8px; margin-top: 6px; }
  .map { width: 30%; text-align: center; }
  .map svg { display: block; width: 100%; height: 260px; margin-bottom: 6px; }
  .statistics { flex: 1; margin-left: 8px; }
  .metrics { display: flex; margin-bottom: 10px; padding: 8px 0; border-radius: 8px; background: ${colors.background}; text-align: center; }
  .metrics div { flex: 1; font-size: 10px; }
  .metrics strong { display: block; font-size: 16px; }
  .region { display: flex; align-items: center; gap: 6px; margin-top: 3px; }
  .region span:first-child { width: 66px; }
  .region .bar { flex: 1; }
  .region .bar div { height: 8px; border-radius: 4px; }
  .region strong { min-width: 28px; text-align: right; }
  .explanations { margin-top: 10px; font-size: 9px; }

  .placements { break-before: page; }
  table { width: 100%; margin: 4px 0 20px; border-collapse: collapse; }
  th, td { padding: 4px 12px 4px 0; border-bottom: 1px solid ${colors.divider}; text-align: left; vertical-align: top; white-space: nowrap; }
  th { color: ${colors.textSecondary}; }
  tr { break-inside: avoid; }
  .note { width: 100%; padding-right: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
`;
