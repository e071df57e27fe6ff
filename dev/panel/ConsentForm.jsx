import { useStore } from 'zustand';

const BUTTON_LABELS = {
  eea: { accepted: 'Consent', refused: 'Do not consent' },
  us: { accepted: 'Allow', refused: "Don't sell or share my data" },
};

export const ConsentForm = ({ services: { consent } }) => {
  const submitAnswer = useStore(consent.form, form => form.submitAnswer);
  return (
    submitAnswer && (
      <div className="system-overlay" role="dialog" aria-label="Consent form">
        <p>
          On a phone, Google's form asks here whether ads may use your personal
          data.
        </p>
        {Object.entries(
          BUTTON_LABELS[consent.state.getState().region] ?? BUTTON_LABELS.eea,
        ).map(([answer, label]) => (
          <button key={answer} onClick={() => submitAnswer(answer)}>
            {label}
          </button>
        ))}
      </div>
    )
  );
};
