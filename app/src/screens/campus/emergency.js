/** A constant, so that no setting, server or cache can get it wrong. */
export const EMERGENCY_NUMBER = "911";
