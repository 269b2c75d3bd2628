import { cleanupAsync } from "@testing-library/react-native/pure";

// The library's own cleanup yields before it unmounts, and timers that fire in the gap set state outside act().
afterEach(cleanupAsync);
