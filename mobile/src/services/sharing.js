import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet, where the student can save or send the file at `uri`. */
export function shareJsonFile(uri) {
  return shareAsync(uri, { mimeType: 'application/json', UTI: 'public.json' });
}
