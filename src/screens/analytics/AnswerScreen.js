import { capitalise } from '@nameplate/common/text';
import { useRecord } from '../../api/queries';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { SavedFooter } from '../../components/ai/SavedFooter';

/** A saved forecast or report. `children` draws it, and `footerFor` gives the Screen's buttons for it. */
export function AnswerScreen({ id, kind, footerFor, children }) {
  const query = useRecord(`/ai/reports/${id}`);
  return (
    <Screen title={capitalise(kind)} {...(query.data && footerFor(query.data))}>
      <Loaded query={query}>
        {saved => (
          <Page tabIndex={0}>
            {children(saved)}
            <SavedFooter report={saved} noun={kind} />
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
