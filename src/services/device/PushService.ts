export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushService {
  register(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): () => void;
}
