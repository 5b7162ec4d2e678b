import AsyncStorage from "@react-native-async-storage/async-storage";
import type { EnumerableStorage } from "./types";

export const storage: EnumerableStorage = AsyncStorage;
