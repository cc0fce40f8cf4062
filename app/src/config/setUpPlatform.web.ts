import { InteractionManager } from 'react-native';
import { enableScreens } from 'react-native-screens';

export function setUpPlatform(): void {
  // Otherwise a hidden tab is still painted, and reached by the keyboard.
  enableScreens();
  // Otherwise a list draws its next rows in an idle callback, which Chromium can withhold for good.
  InteractionManager.setDeadline(8);
}
