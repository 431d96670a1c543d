import {
  FORMAT_VERSION,
  RECORD_NOUNS,
  type Collection,
  type RecordOf,
  type Settings,
} from "../../models";
import { isObject, SchemaError } from "../../utils/schema";
import { UserError } from "../errors";
import { settingsSchema } from "../records/deviceSchemas";
import { RECORD_SCHEMAS } from "../records/recordSchemas";
import { APP_ID } from "./exportFile";

const MAX_FILE_MB = 20;

export type Backup = { [C in Collection]: RecordOf[C][] } & { settings: Settings | null };

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

export const importRefusal = (cause: string) => new UserError(`${cause} Nothing was imported.`);

function parseJson(text: string): unknown {
  if (text === "") throw importRefusal("This file is empty.");
  try {
    return JSON.parse(text);
  } catch {
    throw importRefusal(
      text.startsWith("{")
        ? "This file is cut short or damaged. Export it again."
        : "This file is not a Saltmark export, which is JSON in UTF-8.",
    );
  }
}

function readCollection<C extends Collection>(
  file: Record<string, unknown>,
  name: C,
): RecordOf[C][] {
  const inputs: unknown = file[name];
  const noun = RECORD_NOUNS[name];
  if (!Array.isArray(inputs))
    throw importRefusal(`This file is incomplete: its ${noun}s are missing.`);
  return inputs.map((input, index) => {
    try {
      return RECORD_SCHEMAS[name](input);
    } catch (error) {
      if (!(error instanceof SchemaError)) throw error;
      throw importRefusal(
        `In this file, ${noun} ${index + 1} is invalid or out of range: ${error.message}.`,
      );
    }
  });
}

/** Checks a whole export before any of it is used. */
export async function readBackup(picked: PickedFile): Promise<Backup> {
  if (picked.size > MAX_FILE_MB * 1024 * 1024) {
    throw importRefusal(`This file is too large: the limit is ${MAX_FILE_MB} MB.`);
  }
  // Trimming also takes off a byte-order mark.
  const file = parseJson((await picked.text()).trim());
  if (!isObject(file) || file.app !== APP_ID) {
    throw importRefusal("This file is not a Saltmark export. It may be from another app.");
  }
  if (Number(file.version) > FORMAT_VERSION) {
    throw importRefusal("This file is from a newer version of Saltmark. Update the app first.");
  }
  if (file.version !== FORMAT_VERSION)
    throw importRefusal("This file has no known format version.");

  return {
    profiles: readCollection(file, "profiles"),
    sweatTests: readCollection(file, "sweatTests"),
    sessions: readCollection(file, "sessions"),
    settings: isObject(file.settings) ? settingsSchema(file.settings) : null,
  };
}
