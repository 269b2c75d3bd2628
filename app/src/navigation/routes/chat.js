import { useDelivery } from "../../screens/chat/delivery";

const messages = { title: "Messages", access: "account" };

export default {
  screens: [
    { ...messages, name: "Threads", path: "messages", load: () => import("../../screens/chat/Threads") },
    { ...messages, name: "Thread", path: "messages/:id", load: () => import("../../screens/chat/Thread") },
  ],
  useStartUp: useDelivery,
};
