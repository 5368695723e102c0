import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../Common/Button.js';
import MessageState from '../Common/MessageState.js';

const CrashMessage = ({ onRetry, onBack }) => {
  const { t } = useTranslation();
  return (
    <MessageState
      isError
      title={t('common:crash.title')}
      message={t('common:crash.message')}
    >
      <Button label={t('common:actions.retry')} onPress={onRetry} />
      {onBack && (
        <Button
          variant="text"
          label={t('common:actions.back')}
          onPress={onBack}
        />
      )}
    </MessageState>
  );
};

/** Replaces `children` with a message when rendering them throws. */
class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashMessage
        onRetry={() => this.setState({ hasCrashed: false })}
        onBack={this.props.onBack}
      />
    ) : (
      this.props.children
    );
  }
}

export default CrashBoundary;
