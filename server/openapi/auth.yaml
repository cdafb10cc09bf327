paths:
  /auth/code:
    post:
      operationId: sendSignInCode
      summary: Mail a six-digit code that is valid for 10 minutes and 5 attempts
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: './common.yaml#/components/schemas/Email' }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session, creating the account on first use
      description: Refused with `code_incorrect` or `code_expired`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { $ref: './common.yaml#/components/schemas/Email' }
                code: { $ref: './common.yaml#/components/schemas/Code' }
      responses:
        '200':
          description: The bearer token and its user.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [token, user]
                properties:
                  token: { type: string }
                  user: { $ref: './account.yaml#/components/schemas/User' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /auth/session:
    delete:
      operationId: endSession
      summary: Revoke the bearer token
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }
