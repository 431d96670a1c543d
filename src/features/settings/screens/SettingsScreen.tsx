import { Card, Divider, Screen } from "../../../ui";
import { DamageNotice } from "../../common/components/DamageNotice";
import { DisclaimerCards } from "../../common/components/DisclaimerCards";
import { DeleteAllRow } from "../components/DeleteAllRow";
import { ExportRow } from "../components/ExportRow";
import { ImportRow } from "../components/ImportRow";
import { PreferencesCard } from "../components/PreferencesCard";
import { StorageUsage } from "../components/StorageUsage";
import { SyncCard } from "../components/SyncCard";

export function SettingsScreen() {
  return (
    <Screen title="Settings" subtitle="How Saltmark looks, and the data it keeps.">
      <PreferencesCard />
      <Card title="Your data">
        <StorageUsage />
        <DamageNotice />
        <ExportRow text="One file, as a backup or for another device." />
        <Divider />
        <ImportRow />
        <Divider />
        <DeleteAllRow />
      </Card>
      <SyncCard />
      <DisclaimerCards />
    </Screen>
  );
}
