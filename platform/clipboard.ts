import { setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  // Without localOnly, iOS sends the text to the user's other devices.
  const isCopied = await setStringAsync(text, { ios: { localOnly: true } });
  if (!isCopied) throw new Error('setStringAsync returned false');
}
