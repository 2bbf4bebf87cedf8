import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { ControlGroup } from '@/dev/control-panel/ControlGroup';
import type { DevEnvironment } from '@/dev/devEnvironment';
import { FAKE_USERS, type SignInAction } from '@/dev/sync/fakeAuthBrowser';
import type { NetworkFault } from '@/dev/sync/fakeNetwork';

const FAULTS: { label: string; fault: NetworkFault }[] = [
  { label: 'Fail', fault: 'fail' },
  { label: 'Hang', fault: 'hang' },
  { label: 'Lose the response', fault: 'loseResponse' },
  { label: 'Captive portal', fault: 'captivePortal' },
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
          {FAULTS.map(({ label, fault }) => (
            <Chip
              key={fault}
              label={label}
              isSelected={faults[destination] === fault}
              onPress={() =>
                network.setFault(destination, faults[destination] === fault ? null : fault)
              }
            />
          ))}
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
