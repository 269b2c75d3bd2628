import { createContext } from "react";
import { TextInput } from "react-native";

/** The bare field inside an Input. A sheet supplies its own, which lifts it above the keyboard. */
export const InputControl = createContext(TextInput);
