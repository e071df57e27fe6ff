import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

const CLOCK_POLL_MS = 250;

export function useNow(clock) {
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.getNow()), CLOCK_POLL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);
  return now;
}

export const formatInstant = (epochMs, clock) =>
  new Date(epochMs).toLocaleString(undefined, {
    timeZone: clock.getTimeZone(),
    dateStyle: 'medium',
    timeStyle: 'medium',
  });

export const Section = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    {children}
  </section>
);

/** Edits one `field` of a stand-in's `state`. `options` maps labels to values. */
export const StateSelect = ({ label, state, field, options, onChange }) => {
  const value = useStore(state, current => current[field]);
  const labels = Object.keys(options);
  const handleChange = event => {
    state.setState({ [field]: options[event.target.value] });
    onChange?.(options[event.target.value]);
  };
  return (
    <label>
      {label}
      <select
        value={labels.find(key => options[key] === value)}
        onChange={handleChange}
      >
        {labels.map(key => (
          <option key={key}>{key}</option>
        ))}
      </select>
    </label>
  );
};
