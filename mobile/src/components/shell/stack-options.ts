/** Screens draw their own header, and a covered screen does not render. */
export const STACK_OPTIONS = { headerShown: false, freezeOnBlur: true };
