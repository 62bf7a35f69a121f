import type {ReactElement} from 'react';

import type {UserCode} from '../../relay/relayMessages';

interface SimulatedUsersSectionProps {
  userCodes: UserCode[];
}

export function SimulatedUsersSection({
  userCodes,
}: SimulatedUsersSectionProps): ReactElement {
  return (
    <section>
      <h2>Simulated users</h2>
      {userCodes.length === 0 && <p>Not running. “npm run dev” starts them.</p>}
      {userCodes.map(({displayName, friendCode}) => (
        <div key={friendCode} className="panel-row">
          <span>{displayName}</span>
          <code>{friendCode}</code>
        </div>
      ))}
    </section>
  );
}
