/** iOS 26 enables a back swipe from anywhere by default, which conflicts with the map and the sliders. */
export const STACK_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
