import { startTransition, useState } from "react";
import { TextField } from "../../../ui";

/** Keeps the text in local state, so a keystroke is painted before the list re-renders. */
export function SearchField({ onQueryChange }: { onQueryChange(query: string): void }) {
  const [text, setText] = useState("");

  function handleChange(nextText: string) {
    setText(nextText);
    startTransition(() => onQueryChange(nextText));
  }

  return (
    <TextField
      label="Search"
      placeholder="Brand or product"
      autoCapitalize="none"
      value={text}
      onChange={handleChange}
    />
  );
}
