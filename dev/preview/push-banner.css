.push-banner {
  position: fixed;
  inset: 8px 8px auto;
  max-width: 340px;
  margin: auto;
  padding: 12px 16px;
  border-radius: 18px;
  background: #29302d;
  color: #f3f5f4;
  font: 15px/20px system-ui;
  cursor: pointer;
}

.push-banner::before {
  content: attr(data-title);
  display: block;
  font-weight: 600;
}

.push-banner::after {
  content: attr(data-body);
}
