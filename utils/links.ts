import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { showToast } from './toast';

/** Opens https in the in-app browser, and mailto and tel in their apps. Refuses other schemes. */
export async function openExternalLink(url: string): Promise<void> {
  try {
    if (/^https:/i.test(url)) await WebBrowser.openBrowserAsync(url);
    else if (/^(mailto|tel):/i.test(url)) await Linking.openURL(url);
    else showToast('error', "This link can't be opened");
  } catch {
    showToast('error', "This link can't be opened", 'No app on this phone handles it.');
  }
}

/** "example.org/marcus" for "https://www.example.org/marcus/" */
export function formatDisplayUrl(url: string): string {
  return url.replace(/^(https:\/\/(www\.)?|mailto:|tel:)|\/$/g, '');
}
