import { useSpoken } from "../hooks/useSpoken";
import { Text } from "./Text";

export function ErrorText({ message, id }: { message: string | null | undefined; id?: string }) {
  useSpoken(message);
  if (!message) return null;
  return (
    <Text id={id} role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
