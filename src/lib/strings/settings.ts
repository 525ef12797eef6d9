export const settings = {
  display: 'Display',
  landmarks: 'Landmarks',
  units: 'Units',
  unitChoices: { metric: 'Metric', imperial: 'Imperial' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  density: 'Label density',
  densityChoice: '{{value}} labels',
  kinds: 'Kinds shown',
  about: 'About',
  version: 'Version {{version}}',
  pack: {
    title: 'Included data',
    starter: 'Starter pack, {{total}} landmarks',
    full: 'Full pack, {{total}} landmarks',
    count: '{{kind}} {{value}}',
    older: 'Names come from older or other sources in: {{states}}.',
  },
  privacy: 'Privacy',
  promise:
    'No account, ads, analytics or tracking. Your position, the camera’s picture and your saved places stay on this device. The app goes online only when you tap to search for an address, which sends the words you typed, or to download a map area.',
};
