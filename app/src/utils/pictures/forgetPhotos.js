import { Image } from "expo-image";

export const forgetPhotos = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
