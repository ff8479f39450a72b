import { ROLE_LABELS } from '@nameplate/common/roles';
import { signOut } from '../../../src/api/auth';
import { api } from '../../../src/api/client';
import { beginSession, useSession } from '../../../src/store/session';
import { showError } from '../../../src/utils/toast';

async function signInAs({ login, password }) {
  try {
    if (useSession.getState().token) await signOut();
    await beginSession(await api.post('/auth/sign-in', { login, password }));
  } catch (error) {
    showError(error.message);
  }
}

export function Logins({ logins }) {
  const current = useSession(({ token, user }) => token && user.authUserId);
  return (
    <section>
      <h2>Demo logins</h2>
      {logins.map(person => (
        <button
          key={person.login}
          aria-pressed={person.login === current}
          onClick={() => signInAs(person)}
        >
          <b>{ROLE_LABELS[person.role]}</b>{' '}
          {[person.name, person.storeName].filter(Boolean).join(', ')}
          <small>
            {person.login} · {person.password}
          </small>
        </button>
      ))}
    </section>
  );
}
