import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import { FaultChips } from '@/dev/control-panel/FaultChips';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { FAKE_USERS, type SignInAction } from '@/dev/sync/fakeAuthBrowser';
import type { NetworkFault } from '@/dev/sync/fakeNetwork';

const FAULTS: { label: string; value: NetworkFault }[] = [
  { label: 'Fail', value: 'fail' },
  { label: 'Hang', value: 'hang' },
  { label: 'Lose the response', value: 'loseResponse' },
  { label: 'Captive portal', value: 'captivePortal' },
];

const SIGN_IN_ACTIONS: { label: string; action: SignInAction }[] = [
  { label: 'Approve', action: 'approve' },
  { label: 'Deny', action: 'deny' },
  { label: 'Decline uploads', action: 'declineScope' },
];

export function SyncControls({ standIns }: DevEnvironment): ReactElement {
  const { network, authBrowser, logbookApi, stravaApi } = standIns;
  const { isAirplaneMode, faults } = useStore(network.store);
  const signIn = useStore(authBrowser.store);
  const services = [
    { title: 'Logbook API', destination: 'logbook', oauth: logbookApi.oauth },
    { title: 'Strava API', destination: 'sharing', oauth: stravaApi.oauth },
    { title: 'Google Drive API (Android)', destination: 'cloud', oauth: null },
  ] as const;

  return (
    <>
      <ControlGroup title="Network">
        <Chip
          label="Airplane mode"
          isSelected={isAirplaneMode}
          onPress={() => network.setAirplaneMode(!isAirplaneMode)}
        />
      </ControlGroup>
      {services.map(({ title, destination, oauth }) => (
        <ControlGroup key={destination} title={title}>
          <FaultChips
            options={FAULTS}
            fault={faults[destination] ?? null}
            onChange={(fault) => network.setFault(destination, fault)}
          />
          {oauth && <Chip label="Expire token" onPress={oauth.expireAccessTokens} />}
          {oauth && <Chip label="Revoke token" onPress={oauth.revokeTokens} />}
        </ControlGroup>
      ))}
      <ControlGroup title="Next sign-in">
        {FAKE_USERS.map(({ id, firstName }) => (
          <Chip
            key={id}
            label={`As ${firstName}`}
            isSelected={signIn.userId === id}
            onPress={() => authBrowser.store.setState({ userId: id })}
          />
        ))}
        {SIGN_IN_ACTIONS.map(({ label, action }) => (
          <Chip
            key={action}
            label={label}
            isSelected={signIn.action === action}
            onPress={() => authBrowser.store.setState({ action })}
          />
        ))}
      </ControlGroup>
    </>
  );
}
