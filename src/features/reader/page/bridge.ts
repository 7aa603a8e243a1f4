import { pageCommandSchema, parseMessage, type PageCommand, type PageEvent } from '../pageMessages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function listenForCommands(handleCommand: (command: PageCommand) => void): void {
  // iOS dispatches on `window` and Android on `document`; capturing on `window` receives both.
  window.addEventListener(
    'message',
    (event: MessageEvent<string>) => {
      const command = parseMessage(pageCommandSchema, event.data);
      if (command) {
        handleCommand(command);
      }
    },
    { capture: true },
  );
}
