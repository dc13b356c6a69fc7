export interface Push {
  message: string;
  requestId: string;
}

type Unsubscribe = () => void;

export interface PushGateway {
  /** Asks for permission. Null when it is refused. */
  register(): Promise<string | null>;
  onReceive(listener: (push: Push) => void): Unsubscribe;
  /** Also tells of the tap that launched the app. */
  onOpen(listener: (requestId: string) => void): Unsubscribe;
}

/** Where a platform shows messages. */
export interface Tray {
  askPermission(): Promise<boolean>;
  show(push: Push): Promise<void>;
  onTap: PushGateway['onOpen'];
  clear(): Promise<void>;
}
