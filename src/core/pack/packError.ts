const MESSAGES = {
  unbuilt: () => 'This build has no data pack. Run "npm run data", then build again.',
  missing: (file: string) => `The file ${file} is missing.`,
  unreadable: (file: string) => `The file ${file} could not be loaded.`,
  webPage: (file: string) => `A web page arrived in place of the file ${file}.`,
  truncated: (file: string) => `The file ${file} is cut short.`,
  damaged: (file: string) => `The file ${file} is damaged.`,
  newer: (file: string) => `The file ${file} needs a newer version of the app.`,
  older: (file: string) => `The file ${file} is in an older format. Run "npm run data" again.`,
  mixed: (file: string) => `The file ${file} belongs to a different data pack.`,
};

export type PackFault = keyof typeof MESSAGES;

export class PackError extends Error {
  override readonly name = 'PackError';

  constructor(
    readonly fault: PackFault,
    file: string,
    detail?: string,
  ) {
    super(detail ? `${MESSAGES[fault](file)} (${detail})` : MESSAGES[fault](file));
  }
}
