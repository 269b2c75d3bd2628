export const TEST_CAMPUS = {
  name: "Test University",
  timeZone: "America/New_York",
  emailDomains: ["example.edu"],
  contactEmail: "team@example.org",
};

export const testSettings = (settings = {}) => ({ ...settings, campus: { ...TEST_CAMPUS, ...settings.campus } });
