body {
  background: #7c8480;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone draws no ring around the field being typed in. */
input,
textarea {
  outline: none;
}

/* On a phone, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}
