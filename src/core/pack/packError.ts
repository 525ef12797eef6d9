/** i18next templates, which the app's strings take in. */
export const PACK_FAULT_TEXTS = {
  unbuilt: 'This build has no data pack. Run "npm run data", then build again.',
  missing: 'The file {{file}} is missing.',
  unreadable: 'The file {{file}} could not be loaded.',
  webPage: 'A web page arrived in place of the file {{file}}.',
  truncated: 'The file {{file}} is cut short.',
  damaged: 'The file {{file}} is damaged.',
  newer: 'The file {{file}} needs a newer version of the app.',
  older: 'The file {{file}} is in an older format. Run "npm run data" again.',
  mixed: 'The file {{file}} belongs to a different data pack.',
};

export type PackFault = keyof typeof PACK_FAULT_TEXTS;

export class PackError extends Error {
  override readonly name = 'PackError';

  constructor(
    readonly fault: PackFault,
    readonly file: string,
    readonly detail?: string,
  ) {
    const text = PACK_FAULT_TEXTS[fault].replace('{{file}}', file);
    super(detail ? `${text} (${detail})` : text);
  }
}
